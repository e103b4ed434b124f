const GRANTED_PERMISSIONS = {camera: 'granted', microphone: 'granted'};

async function signInThroughApi(page, server, email) {
  const postJson = (path, data) =>
    page.request.post(server.url + path, {data, failOnStatusCode: true});
  await postJson('/auth/code', {email});
  const code = await server.readMailedCode(email);
  return (await postJson('/auth/verify', {email, code})).json();
}

/** Runs in the page. Only the first load seeds the account, so a reload shows what the app stored. */
function setPreviewConfig({account, ...config}) {
  const isFirstLoad = localStorage.getItem('isSeeded') === null;
  localStorage.setItem('isSeeded', 'true');
  window.cuelinePreviewConfig = isFirstLoad ? {...config, account} : config;
}

/** Loads the app in `page`, signed in as `email` unless that is null. Resolves to the account. */
export async function openApp(
  page,
  {server, previewUrl, email, profiles = [], permissions, link, ...config},
) {
  const account = email && (await signInThroughApi(page, server, email));
  await page.addInitScript(setPreviewConfig, {
    ...config,
    serverUrl: server.url,
    account,
    profiles,
    permissions: {...GRANTED_PERMISSIONS, ...permissions},
  });
  await page.goto(`${previewUrl}/phone.html?${new URLSearchParams(link ? {link} : {})}`);
  // A phone reports a link once, so a reload must not open it again.
  await page.evaluate(() => history.replaceState(null, '', location.pathname));
  return account;
}
