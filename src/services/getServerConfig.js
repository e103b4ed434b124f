const DEV_SERVER_PORT = 3000;
const HTTP_HOST_PATTERN = /^https?:\/\/(\[[^\]]+\]|[^:/]+)/;

/** A debug build that Metro serves uses the development server on Metro's host. */
export function getServerConfig({buildSettings, isDebugBuild, bundleUrl}) {
  const metroHost = isDebugBuild ? bundleUrl?.match(HTTP_HOST_PATTERN)?.[1] : undefined;

  return {
    defaultServerUrl: metroHost
      ? `http://${metroHost}:${DEV_SERVER_PORT}`
      : buildSettings.defaultServerUrl,
    isHttpAllowed: isDebugBuild,
  };
}
