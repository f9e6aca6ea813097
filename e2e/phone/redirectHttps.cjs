// Loaded into Expo by the tests. Whatever it asks of the internet goes to their stand-in instead.
const http = require("node:http");
const https = require("node:https");

https.request = ({ method, path, headers, signal }) =>
  http.request(`${process.env.EXPO_STAND_IN_URL}${path}`, { method, headers, signal });
