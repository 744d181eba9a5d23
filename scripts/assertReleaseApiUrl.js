/** An address to which the app can append a path: HTTPS, and no query, fragment or trailing slash. */
const RELEASE_API_URL = /^https:\/\/[^\s/?#]+(\/[^\s/?#]+)*$/;

function assertReleaseApiUrl(apiUrl) {
  if (!RELEASE_API_URL.test(apiUrl)) {
    throw new Error(
      `A release build requires TIEMLOC_API_URL to be an https:// address without a trailing slash, but it is ${JSON.stringify(apiUrl)}. See docs/phone.md.`,
    );
  }
}

module.exports = { assertReleaseApiUrl };
