import { contract } from '@hanekumi/shared';
import express from 'express';
import request from 'supertest';
import { createOpenApiRoutes } from './openApi';

const app = express().use(createOpenApiRoutes());

test('the document has one operation for each endpoint', async () => {
  const { body } = await request(app).get('/openapi.json');
  const operationIds = Object.values(body.paths)
    .flatMap(Object.values)
    .map((operation) => operation.operationId);
  expect(operationIds.sort()).toEqual(Object.keys(contract).sort());
});

test('an operation describes its parameters and its body', async () => {
  const { body } = await request(app).get('/openapi.json');
  const { parameters, requestBody } = body.paths['/events/{eventId}/attendance'].put;
  expect(parameters).toMatchObject([
    { name: 'eventId', in: 'path', required: true },
    { name: 'Write-Sequence', in: 'header', required: false },
  ]);
  expect(requestBody.content['application/json'].schema.required).toContain('answer');
});

test('the page is served', async () => {
  const { text } = await request(app).get('/docs/');
  expect(text).toContain('<title>Hanekumi API</title>');
});
