const OpenApiValidator = require('express-openapi-validator');
const {readOpenApiDocument} = require('../config/openApi');

const validateRequest = OpenApiValidator.middleware({
  // The validator modifies the document, so it gets a copy of its own.
  apiSpec: readOpenApiDocument(),
  // Messaging apps append tracking parameters to invite links.
  validateRequests: {allowUnknownQueryParameters: true},
  validateSecurity: {handlers: {bearerToken: request => request.user !== undefined}},
  fileUploader: false,
});

module.exports = {validateRequest};
