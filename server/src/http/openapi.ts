import { Problem } from '@minha-luz/core/http/refusal';
import { type Route, successStatus } from '@minha-luz/core/http/route';
import { type JsonSchema, toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';

function jsonSchemaOf(schema: v.GenericSchema): JsonSchema {
  const jsonSchema = toJsonSchema(schema, {
    target: 'draft-2020-12',
    typeMode: 'input',
    errorMode: 'ignore',
    overrideSchema: ({ valibotSchema }) => {
      const { documentedAs }: { documentedAs?: v.GenericSchema } = v.getMetadata(valibotSchema);
      return documentedAs && jsonSchemaOf(documentedAs);
    },
  });
  delete jsonSchema.$schema;
  return jsonSchema;
}

function content(mediaType: string, schema?: v.GenericSchema): object {
  return { [mediaType]: schema ? { schema: jsonSchemaOf(schema) } : {} };
}

function parameters(place: 'path' | 'query', schema: Route['params']): object[] {
  return Object.entries(schema?.entries ?? {}).map(([name, entry]) => ({
    name,
    in: place,
    required: !v.is(entry, undefined),
    schema: jsonSchemaOf(entry),
  }));
}

function responses(route: Route): object {
  const { refusals = [], response, file } = route;
  const byStatus: Record<number, object> = {
    [successStatus(route)]: {
      description: 'Done',
      content: file ? content(file) : response && content('application/json', response),
    },
  };
  for (const { status } of refusals) {
    byStatus[status] = {
      description: refusals
        .filter((refusal) => refusal.status === status)
        .map(({ code, title }) => `\`${code}\`: ${title}.`)
        .join(' '),
      content: content('application/problem+json', Problem),
    };
  }
  return byStatus;
}

export function openApiDocument(title: string, baseUrl: string, routes: readonly Route[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const operations = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[route.method.toLowerCase()] = {
      summary: route.summary,
      security: route.public ? [] : [{ bearer: [] }],
      parameters: [...parameters('path', route.params), ...parameters('query', route.query)],
      requestBody: route.body && {
        required: true,
        content: content('application/json', route.body),
      },
      responses: responses(route),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title, version: '1' },
    servers: [{ url: baseUrl }],
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  };
}
