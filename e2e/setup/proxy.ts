import { once } from "node:events";
import { createServer, request } from "node:http";

import { onTestFinished } from "vitest";

async function listen(handle) {
  const server = createServer(handle).listen(0, "127.0.0.1");
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, "listening");
  return `http://127.0.0.1:${server.address().port}`;
}

/** A company's proxy before `target`, whose login page is on another origin. */
export async function startProxy(target: string) {
  const proxy = { url: "", loginUrl: "", isLoggedIn: true, dropsAuthorization: false };

  proxy.loginUrl = await listen(({ method }, answer) => {
    if (method === "POST") {
      proxy.isLoggedIn = true;
      return answer.writeHead(303, { location: proxy.url }).end();
    }
    answer.writeHead(200, { "content-type": "text/html" });
    answer.end('<form method="post"><button>Log in to the proxy</button></form>');
  });

  proxy.url = await listen((asked, answer) => {
    if (!proxy.isLoggedIn) return answer.writeHead(302, { location: proxy.loginUrl }).end();
    const { authorization: _, ...otherHeaders } = asked.headers;
    const headers = proxy.dropsAuthorization ? otherHeaders : asked.headers;
    const passedOn = request(target + asked.url, { method: asked.method, headers }, (reply) =>
      reply.pipe(answer.writeHead(reply.statusCode, reply.headers)),
    );
    asked.pipe(passedOn.on("error", () => answer.destroy()));
  });

  return proxy;
}
