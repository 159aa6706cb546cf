import {canViewCosts, COST_FIELD_KEYWORD} from '@plumtill/domain';
import buildStringify, {type Schema} from 'fast-json-stringify';
import fastifyPlugin from 'fastify-plugin';
import {z} from 'zod';

type Serializer = (payload: unknown) => string;

function removeCostFields(jsonSchema: Schema): Schema {
  const text = JSON.stringify(jsonSchema, (_key, value: Record<string, unknown> | null) =>
    value?.[COST_FIELD_KEYWORD] ? undefined : value,
  );
  return JSON.parse(text) as Schema;
}

/** A serializer writes only the fields of its schema. Each is compiled on first use. */
function createSerializerCache(transformSchema = (jsonSchema: Schema) => jsonSchema) {
  const serializers = new WeakMap<z.ZodType, Serializer>();
  return (schema: z.ZodType): Serializer => {
    // OpenAPI 3.0 writes `nullable` in place of `anyOf`, which would validate every value.
    const serializer =
      serializers.get(schema) ??
      buildStringify(transformSchema(z.toJSONSchema(schema, {target: 'openapi-3.0'}) as Schema));
    serializers.set(schema, serializer);
    return serializer;
  };
}

const getFullSerializer = createSerializerCache();
const getRedactingSerializer = createSerializerCache(removeCostFields);

/** Cost fields are omitted by default, and written only for a member who passes canViewCosts. */
export const serializationPlugin = fastifyPlugin((server, _options, done) => {
  server.setSerializerCompiler<z.ZodType>(
    ({schema}) =>
      payload =>
        getRedactingSerializer(schema)(payload),
  );

  server.addHook('preSerialization', (request, reply, payload, next) => {
    const schemas = request.routeOptions.schema?.response as Record<number, z.ZodType> | undefined;
    const schema = schemas?.[reply.statusCode];
    if (schema && request.context && canViewCosts(request.context.member)) {
      void reply.serializer(getFullSerializer(schema));
    }
    next(null, payload);
  });
  done();
});
