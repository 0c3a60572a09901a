import { Reflector } from '@nestjs/core';

/** Declares that an endpoint or a socket event needs no token. */
export const Public = Reflector.createDecorator<void, boolean>({ transform: () => true });
