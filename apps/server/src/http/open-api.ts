import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { errorResponseSchema } from '@virage/contracts';

/** Serves `/openapi.json`, which is generated from the endpoints' schemas on the first request. */
export function serveOpenApiDocument(application: INestApplication): void {
  const header = new DocumentBuilder()
    .setTitle('Virage')
    .setVersion('1')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .addGlobalResponse({
      status: 'default',
      description: 'A refusal or a failure',
      standardSchema: errorResponseSchema,
    })
    .build();
  SwaggerModule.setup(
    'openapi',
    application,
    () => SwaggerModule.createDocument(application, header),
    {
      ui: false,
      raw: ['json'],
      jsonDocumentUrl: 'openapi.json',
    },
  );
}
