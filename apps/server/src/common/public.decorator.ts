import { applyDecorators } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiSecurity } from '@nestjs/swagger';

const IsPublic = Reflector.createDecorator<boolean>();

/** Declares that an endpoint or a socket event needs no token. `Reflector` reads it by its `KEY`. */
export const Public = Object.assign(() => applyDecorators(IsPublic(true), ApiSecurity({})), {
  KEY: IsPublic.KEY,
});
