import {canViewCosts, COST_FIELD_KEYWORD} from '@plumtill/domain';
import buildStringify, {type Schema} from 'fast-json-stringify';
import fastifyPlugin from 'fastify-plugin';
import {z} from 'zod';

type Serializer = (payload: unknown) => string;

function removeCostFields({jsonSchema}: {jsonSchema: z.core.JSONSchema.BaseSchema}): void {
  const {properties = {}} = jsonSchema;
  for (const [name, property] of Object.entries(properties)) {
    if (typeof property === 'object' && property[COST_FIELD_KEYWORD]) {
      delete properties[name];
    }
  }
}

/** A serializer writes only the fields of its schema. Each is compiled on first use. */
function createSerializerCache(override?: typeof removeCostFields) {
  const serializers = new WeakMap<z.ZodType, Serializer>();
  return (schema: z.ZodType): Serializer => {
    // OpenAPI 3.0 writes `nullable` in place of `anyOf`, which would validate every value.
    const serializer =
      serializers.get(schema) ??
      buildStringify(z.toJSONSchema(schema, {target: 'openapi-3.0', override}) as Schema);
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
