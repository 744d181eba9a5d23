const { assertReleaseApiUrl } = jest.requireActual<{ assertReleaseApiUrl: (apiUrl: string | undefined) => void }>(
  '../scripts/assertReleaseApiUrl',
);

test.each(['https://api.example.com', 'https://example.com:8443/api'])('a release build accepts %s', apiUrl => {
  expect(() => assertReleaseApiUrl(apiUrl)).not.toThrow();
});

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://', 'https://api.example.com/'])(
  'a release build rejects %p',
  apiUrl => {
    expect(() => assertReleaseApiUrl(apiUrl)).toThrow('A release build requires TIEMLOC_API_URL');
  },
);
