function buildRefusal(status, code) {
  return {status, body: {code}};
}

function buildErrorAck(code) {
  return {ok: false, error: {code}};
}

module.exports = {buildRefusal, buildErrorAck};
