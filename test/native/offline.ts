// The phone in these tests is in flight mode.
global.fetch = () => Promise.reject(new TypeError('Network request failed'));
