import {CodedError} from '../utils/CodedError';

/** @typedef {import('./schema').components['schemas']['ErrorCode']} ServerErrorCode */

export class ApiError extends CodedError {
  /**
   * @param {object} details
   * @param {ServerErrorCode | 'NETWORK_ERROR' | 'UNEXPECTED_RESPONSE'} details.code
   *   NETWORK_ERROR means no response; UNEXPECTED_RESPONSE, one that did not come from the API.
   * @param {string} [details.message]
   * @param {number | null} [details.status] The HTTP status.
   * @param {number | null} [details.retryAfterSec] Set with RATE_LIMITED.
   */
  constructor({code, message = code, status = null, retryAfterSec = null}) {
    super(code, message);
    this.name = 'ApiError';
    this.status = status;
    this.retryAfterSec = retryAfterSec;
  }
}
