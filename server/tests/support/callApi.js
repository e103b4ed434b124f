const supertest = require('supertest');
const {findSchemaViolation, openApiDocument} = require('../../src/config/openApi');

/** The server that runs inside the current test file. */
const defaultServer = {url: null};

const getReferencedName = ({$ref}) => $ref.split('/').at(-1);

function findResponseDefinition(method, path, status) {
  const [, pathItem] = Object.entries(openApiDocument.paths).find(([template]) =>
    new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(path),
  );
  const definition = pathItem[method].responses[status];
  return definition?.$ref
    ? openApiDocument.components.responses[getReferencedName(definition)]
    : definition;
}

function assertMatchesDocument(method, path, {status, type, body}) {
  if (status >= 400 && type === 'application/json') {
    expect(findSchemaViolation('Error', body)).toBeNull();
    return;
  }
  const definition = findResponseDefinition(method, path, status);
  expect(definition).toBeDefined();
  expect(Object.keys(definition.content ?? {})).toEqual(type ? [type] : []);
  if (type === 'application/json') {
    const schemaName = getReferencedName(definition.content[type].schema);
    expect(findSchemaViolation(schemaName, body)).toBeNull();
  }
}

/**
 * Sends `route`, such as 'GET /me', and checks the response against openapi.yaml.
 * `caller` is `{token, address, serverUrl}`, each optional.
 */
async function callApi({token, address, serverUrl = defaultServer.url}, route, body) {
  const [methodName, path] = route.split(' ');
  const method = methodName.toLowerCase();
  const client = supertest(serverUrl);
  const request = client[method](path).type('json');
  if (token) {
    request.auth(token, {type: 'bearer'});
  }
  if (address) {
    request.set('X-Forwarded-For', address);
  }
  const response = await request.send(body);
  assertMatchesDocument(method, path, response);
  return {
    status: response.status,
    headers: response.headers,
    body: response.body,
    text: response.text,
  };
}

module.exports = {callApi, defaultServer};
