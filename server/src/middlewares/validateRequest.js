const OpenApiValidator = require('express-openapi-validator');
const {readOpenApiDocument} = require('../config/openApi');

const validateRequest = OpenApiValidator.middleware({
  // The validator modifies the document, so it gets a copy of its own.
  apiSpec: readOpenApiDocument(),
  // Monitors and link previews send HEAD, and messaging apps append tracking parameters.
  ignorePaths: /^\/(health|join\/[^/]+)\/?$/,
  validateSecurity: {handlers: {bearerToken: request => request.user !== undefined}},
  fileUploader: false,
});

module.exports = {validateRequest};
