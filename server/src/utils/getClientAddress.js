const ipaddr = require('ipaddr.js');

const IPV6_PREFIX_GROUP_COUNT = 4;

/** Returns the IPv4 address, or the IPv6 /64 prefix, all of which one subscriber controls. */
function getClientAddress(request) {
  if (!ipaddr.isValid(request.ip ?? '')) {
    return 'unknown';
  }
  const address = ipaddr.process(request.ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : address.parts.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}

module.exports = {getClientAddress};
