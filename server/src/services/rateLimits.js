const {RateLimiterMemory, RateLimiterPostgres, RateLimiterRes} = require('rate-limiter-flexible');
const {Op} = require('sequelize');
const {sequelize} = require('../config/database');
const {RateLimit} = require('../models');
const {ApiError} = require('../utils/ApiError');
const {hashWithSecret} = require('../utils/hashWithSecret');
const {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} = require('../utils/time');

function wrapLimiter(name, limiter, getKey) {
  function createLimitError({msBeforeNext}) {
    const retryAfterSec = Math.max(1, Math.ceil(msBeforeNext / SECOND_MS));
    const message = `Exceeded ${limiter.points} ${name} in ${limiter.duration} s`;
    return new ApiError('RATE_LIMITED', message, {retryAfterSec});
  }

  return {
    async consumePoint(subject) {
      try {
        await limiter.consume(getKey(subject));
      } catch (rejection) {
        throw rejection instanceof RateLimiterRes ? createLimitError(rejection) : rejection;
      }
    },
    async assertPointsRemain(subject) {
      const usage = await limiter.get(getKey(subject));
      if (usage?.remainingPoints === 0) {
        throw createLimitError(usage);
      }
    },
    refundPoint: subject => limiter.reward(getKey(subject)),
    deleteCounter: subject => limiter.delete(getKey(subject)),
  };
}

/** Counts in PostgreSQL under a hashed key, so the limit holds across processes and restarts. */
function createSharedLimit(name, points, windowMs) {
  const limiter = new RateLimiterPostgres({
    points,
    duration: windowMs / SECOND_MS,
    keyPrefix: name,
    storeClient: sequelize,
    tableName: RateLimit.tableName,
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
  return wrapLimiter(name, limiter, hashWithSecret);
}

/** Counts in memory, for limits that only protect the capacity of this process. */
function createLocalLimit(name, points, windowMs) {
  const limiter = new RateLimiterMemory({points, duration: windowMs / SECOND_MS});
  return wrapLimiter(name, limiter, subject => subject);
}

const rateLimits = {
  codeRequestsByAddress: createSharedLimit('code requests per address', 100, HOUR_MS),
  codesByEmail: createSharedLimit('codes per recipient', 10, HOUR_MS),
  codeAttemptsByAddress: createSharedLimit('code attempts per address', 100, 10 * MINUTE_MS),
  guestsByAddress: createSharedLimit('new guests per address', 100, 10 * MINUTE_MS),
  failedJoinsByAddress: createSharedLimit('failed joins per address', 100, 10 * MINUTE_MS),
  failedJoinsByUser: createSharedLimit('failed joins per user', 10, 5 * MINUTE_MS),
  sessionsByUser: createSharedLimit('new sessions per user', 100, DAY_MS),
  diagnosticsByAddress: createLocalLimit('diagnostics records per address', 60, MINUTE_MS),
  requestsByUser: createLocalLimit('requests per user', 600, MINUTE_MS),
  eventsByUserAndName: createLocalLimit('events of one name per user', 150, 5 * SECOND_MS),
};

function deleteExpiredCounters() {
  return RateLimit.destroy({where: {expire: {[Op.lte]: Date.now()}}});
}

module.exports = {rateLimits, deleteExpiredCounters};
