const MIN_DESKTOP_SIZE = 520;
const PHONE_COUNT_KEY = 'phoneCount';

const phoneList = document.querySelector('main');
const {account, testLoginEmail} = window.cuelinePreviewConfig;

/** Each phone is an iframe, so that the app's window has a phone's size. */
function addPhone(query = `?phone=${phoneList.childElementCount + 1}`) {
  const iframe = document.createElement('iframe');
  iframe.title = `Phone ${phoneList.childElementCount + 1}`;
  iframe.src = `/phone.html${query}`;
  phoneList.append(iframe);
}

document.getElementById('sign-in-hint').textContent = account
  ? 'The server is not running, so sign-in and sessions are unavailable. The terminal says why.'
  : `Sign in as ${testLoginEmail} for sample profiles. The terminal prints each sign-in code.`;

document.getElementById('add-phone').onclick = () => {
  addPhone();
  sessionStorage.setItem(PHONE_COUNT_KEY, phoneList.childElementCount);
};
document.getElementById('rotate').onclick = () => phoneList.classList.toggle('landscape');

if (Math.min(innerWidth, innerHeight) < MIN_DESKTOP_SIZE) {
  location.replace(`/phone.html${location.search}`);
} else {
  addPhone(location.search);
  while (phoneList.childElementCount < Number(sessionStorage.getItem(PHONE_COUNT_KEY))) {
    addPhone();
  }
}
