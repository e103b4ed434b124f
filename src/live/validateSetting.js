import Joi from 'joi';

import {
  BITRATE_KBPS_RANGE,
  CODECS,
  FRAME_RATES,
  LATENCY_MS_RANGE,
  RESOLUTIONS,
} from '../profiles/profileOptions';
import {CodedError} from '../utils/CodedError';
import {
  CAMERA_POSITIONS,
  EXPOSURE_BIAS_RANGE,
  FOCUS_MODES,
  KELVIN_RANGE,
  WHITE_BALANCE_MODES,
} from './cameraState';

const createRangeSchema = ({min, max}) => Joi.number().min(min).max(max);
const coordinateSchema = createRangeSchema({min: 0, max: 1});

const SETTING_SCHEMAS = new Map([
  ['codec', Joi.valid(...CODECS)],
  ['resolution', Joi.valid(...RESOLUTIONS)],
  ['fps', Joi.valid(...FRAME_RATES)],
  ['bitrateKbps', createRangeSchema(BITRATE_KBPS_RANGE).integer()],
  ['latencyMs', createRangeSchema(LATENCY_MS_RANGE).integer()],
  ['position', Joi.valid(...CAMERA_POSITIONS)],
  ['exposureBias', createRangeSchema(EXPOSURE_BIAS_RANGE)],
  ['focusMode', Joi.valid(...FOCUS_MODES)],
  ['focusPoint', Joi.object({x: coordinateSchema, y: coordinateSchema}).allow(null)],
  ['wbMode', Joi.valid(...WHITE_BALANCE_MODES)],
  ['wbKelvin', createRangeSchema(KELVIN_RANGE).integer()],
  ['zoomFactor', Joi.number().positive()],
  ['isTorchEnabled', Joi.boolean()],
  ['micMuted', Joi.boolean()],
]);

/** Throws unless `value` is valid for `field` on some device. */
export function validateSetting(field, value) {
  const schema = SETTING_SCHEMAS.get(field);
  if (!schema) {
    throw new CodedError('UNKNOWN_SETTING', `field must name a setting, received ${field}`);
  }
  const {error} = schema.label(field).validate(value, {convert: false, presence: 'required'});
  if (error) {
    throw new CodedError('INVALID_VALUE', `${error.message}, received ${JSON.stringify(value)}`);
  }
}
