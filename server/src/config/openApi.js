const fs = require('node:fs');
const path = require('node:path');
const Ajv = require('ajv/dist/2020');
const addFormats = require('ajv-formats');
const yaml = require('js-yaml');

const DOCUMENT_PATH = path.join(__dirname, '../../openapi.yaml');

function readOpenApiDocument() {
  return yaml.load(fs.readFileSync(DOCUMENT_PATH, 'utf8'));
}

const openApiDocument = readOpenApiDocument();

const ajv = addFormats(new Ajv({allowUnionTypes: true, keywords: ['components']}));
ajv.addSchema({components: openApiDocument.components}, 'openapi');

const validatorsByName = {};

/** Returns why `value` does not match the named component schema, or null when it matches. */
function findSchemaViolation(schemaName, value) {
  validatorsByName[schemaName] ??= ajv.getSchema(`openapi#/components/schemas/${schemaName}`);
  const validate = validatorsByName[schemaName];
  return validate(value) ? null : ajv.errorsText(validate.errors, {dataVar: 'payload'});
}

module.exports = {openApiDocument, readOpenApiDocument, findSchemaViolation};
