import Joi from 'joi';
import {trimPastedText} from '../utils/trimPastedText';
import {
  AUDIO_BITRATES_KBPS,
  BITRATE_KBPS_RANGE,
  CALL_MODES,
  CODECS,
  FRAME_RATES,
  KEY_LENGTHS,
  KEYFRAME_INTERVALS_SEC,
  LATENCY_MS_RANGE,
  MAX_NAME_LENGTH,
  MAX_STREAM_ID_BYTES,
  MODES,
  PASSPHRASE_BYTES_RANGE,
  PORT_RANGE,
  RESOLUTIONS,
  SAMPLE_RATES,
} from './profileOptions';

const ALL_INTERFACES = '0.0.0.0';
const MAX_HOST_LENGTH = 253;
// joi's hostname() depends on URL, which React Native implements only in part.
const HOSTNAME_PATTERN = /^[\w-]+(\.[\w-]+)*\.?$/;
const NUMERIC_HOST_PATTERN = /^[\d.]+$/;

const ipAddressSchema = Joi.string().ip({version: ['ipv4', 'ipv6'], cidr: 'forbidden'});

function normalizeHost(text, helpers) {
  const host = trimPastedText(text).replace(/^\[(.*)\]$/, '$1');
  const isHostname = HOSTNAME_PATTERN.test(host) && !NUMERIC_HOST_PATTERN.test(host);
  return isHostname || !ipAddressSchema.validate(host).error ? host : helpers.error('any.invalid');
}

const buildIntegerSchema = ({min, max}) => Joi.number().integer().min(min).max(max);

/** libsrt limits these options in UTF-8 bytes. An empty string becomes null. */
function buildOptionalTextSchema({min, max}) {
  return Joi.string()
    .custom((text, helpers) => {
      const byteCount = new TextEncoder().encode(text).length;
      if (byteCount >= min && byteCount <= max) {
        return text;
      }
      return helpers.error(byteCount > max && text.length <= max ? 'string.bytes' : 'any.invalid');
    })
    .messages({'string.bytes': `{{#label}} must be at most ${max} UTF-8 bytes`})
    .empty(Joi.valid('', null))
    .optional()
    .default(null);
}

const hostSchema = Joi.string().trim().empty('').max(MAX_HOST_LENGTH).custom(normalizeHost);

const endpointSchema = Joi.object({
  callMode: Joi.valid(...CALL_MODES),
  host: hostSchema.when('callMode', {is: 'listener', then: Joi.optional().default(ALL_INTERFACES)}),
  port: buildIntegerSchema(PORT_RANGE),
  streamId: buildOptionalTextSchema({min: 1, max: MAX_STREAM_ID_BYTES}),
  passphrase: buildOptionalTextSchema(PASSPHRASE_BYTES_RANGE),
  hasPassphrase: Joi.boolean().optional(),
  latencyMs: buildIntegerSchema(LATENCY_MS_RANGE),
  pbKeyLen: Joi.number().valid(...KEY_LENGTHS),
});

const mediaKeys = {
  video: Joi.object({
    codec: Joi.valid(...CODECS),
    resolution: Joi.valid(...RESOLUTIONS),
    fps: Joi.valid(...FRAME_RATES),
    bitrateKbps: buildIntegerSchema(BITRATE_KBPS_RANGE),
    keyframeSec: Joi.valid(...KEYFRAME_INTERVALS_SEC),
    isAdaptiveBitrateEnabled: Joi.boolean(),
  }),
  audio: Joi.object({
    sampleRate: Joi.valid(...SAMPLE_RATES),
    channels: Joi.valid(2),
    bitrateKbps: Joi.valid(...AUDIO_BITRATES_KBPS),
  }),
};

const profileSchema = Joi.object({
  name: Joi.string().replace(/\s+/g, ' ').trim().empty('').max(MAX_NAME_LENGTH),
  mode: Joi.valid(...MODES),
  outbound: Joi.when('mode', {is: 'player', then: Joi.valid(null), otherwise: endpointSchema}),
  inbound: Joi.when('mode', {is: 'streamer', then: Joi.valid(null), otherwise: endpointSchema}),
  ...mediaKeys,
}).unknown();

const profileDefaultsSchema = Joi.object({
  latencyMs: buildIntegerSchema(LATENCY_MS_RANGE),
  ...mediaKeys,
});

const ERROR_CODES_BY_JOI_TYPE = {'any.required': 'REQUIRED', 'string.bytes': 'TOO_MANY_BYTES'};

/**
 * Returns the normalized `value`, and `errorCodes` keyed by field path, such as
 * `{'outbound.port': 'INVALID'}`. `errorCodes` is null when `input` is valid.
 */
function validateWithSchema(schema, input) {
  const {value, error} = schema.validate(input, {abortEarly: false, presence: 'required'});
  const errorEntries = error?.details.map(({path, type}) => [
    path.join('.'),
    ERROR_CODES_BY_JOI_TYPE[type] ?? 'INVALID',
  ]);
  return {value, errorCodes: error ? Object.fromEntries(errorEntries) : null};
}

export const validateEndpoint = input => validateWithSchema(endpointSchema, input);
export const validateProfile = input => validateWithSchema(profileSchema, input);
export const validateProfileDefaults = input => validateWithSchema(profileDefaultsSchema, input);
