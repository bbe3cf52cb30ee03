import { Validator } from '@seriousme/openapi-schema-validator';
import { expect } from 'vitest';
import { getOpenApi } from '@multipush/contract/openapi';
import { test } from '../world/fixture.ts';

test('the OpenAPI document is valid, and has every route once with the parameters of its path', async ({ world }) => {
  const document = await world.anyone.call(getOpenApi);
  expect(await new Validator().validate(document)).toEqual({ valid: true });

  const operationIds = world.routes.map(({ method, path }) => {
    const { operationId, parameters = [] } = document.paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    const inPath = parameters.filter((parameter) => parameter.in === 'path').map(({ name }) => name);
    expect(new Set(inPath), path).toEqual(new Set(path.match(/(?<=:)\w+/g)));
    return operationId;
  });
  expect(new Set(operationIds).size).toBe(world.routes.length);
});

test("it describes other tools' fields, and requires none that they may leave out", async ({ world }) => {
  const { paths } = await world.anyone.call(getOpenApi);
  const { schema } = paths['/gotify/message'].post.requestBody.content['application/json'];
  expect(schema.properties).toMatchObject({ message: { type: 'string' }, priority: { type: 'number' } });
  expect(schema.required).toBeUndefined();
});
