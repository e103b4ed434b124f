import {parseServerUrl} from '../account/parseServerUrl';
import {parseQuery} from '../utils/parseQuery';

export const SESSION_CODE_LENGTH = 6;

/** Codes omit O, 0, I and 1, which people confuse. */
const CODE_PATTERN = /^[A-HJ-NP-Z2-9]{6}$/;
const EMBEDDED_CODE_PATTERN = /\b[A-HJ-NP-Z2-9]{3}[ -]?[A-HJ-NP-Z2-9]{3}\b/g;
const APP_LINK_PATTERN = /cueline:\/\/join\/([\w-]*)\/?(\?[^\s"'”’<>]*[\w/])?/i;
const WEB_LINK_PATTERN = /((?:https?:\/\/|\b[\w-]+\.)[\w.:/~[\]-]+)\/join\/([\w-]*)/i;

export function isSessionCode(code) {
  return CODE_PATTERN.test(code);
}

function normalizeCode(text) {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** An upper-case word such as STREAM is a valid code too, so a candidate with a digit comes first. */
function findEmbeddedCode(text) {
  const candidates = text.match(EMBEDDED_CODE_PATTERN) ?? [];
  return candidates.find(candidate => /\d/.test(candidate)) ?? candidates.at(-1) ?? '';
}

function findLinkParts(text) {
  const appLinkMatch = APP_LINK_PATTERN.exec(text);
  if (appLinkMatch) {
    const [link, codeText] = appLinkMatch;
    return {codeText, serverText: parseQuery(link).server};
  }
  const [, serverText, codeText] = WEB_LINK_PATTERN.exec(text) ?? [];
  return serverText ? {codeText, serverText} : null;
}

/**
 * Finds an invite link anywhere in `text`. Returns `{code, serverUrl}`, `{errorCode}` for an
 * unusable link, or null when there is none. `serverUrl` is null when the link names no server.
 */
export function parseInviteLink(text, {isHttpAllowed}) {
  const parts = findLinkParts(text);
  if (!parts) {
    return null;
  }
  const code = normalizeCode(parts.codeText);
  const {serverUrl = null, errorCode} = parts.serverText
    ? parseServerUrl(parts.serverText, {isHttpAllowed})
    : {};
  if (errorCode === 'HTTPS_REQUIRED') {
    return {errorCode: 'INSECURE_INVITE'};
  }
  return errorCode || !isSessionCode(code) ? {errorCode: 'INVALID_INVITE'} : {code, serverUrl};
}

/** Parses scanned or pasted `text`: a link, a code, or a message that contains either. */
export function parseInvite(text, config) {
  const linkInvite = parseInviteLink(text, config);
  if (linkInvite) {
    return linkInvite;
  }
  const embeddedCode = text.includes('://') ? '' : findEmbeddedCode(text);
  const code = [text, embeddedCode]
    .map(normalizeCode)
    .find(({length}) => length === SESSION_CODE_LENGTH);
  return code ? {code, serverUrl: null} : {errorCode: 'NOT_AN_INVITE'};
}

/**
 * Parses the code field's `text` after an edit. `code` may be partial. A pasted invite replaces
 * `previousCode`, although the field reports it as appended.
 */
export function parseCodeInput(text, previousCode, config) {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  if (normalizeCode(insertedText).length >= SESSION_CODE_LENGTH) {
    return parseInvite(insertedText, config);
  }
  return {code: normalizeCode(text).slice(0, SESSION_CODE_LENGTH), serverUrl: null};
}
