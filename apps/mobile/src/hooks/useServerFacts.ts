import type { ServerFacts } from "@shiftpoints/contract";
import { useEffect, useState } from "react";

import { requestTo } from "../data/http/request";
import { session } from "../data/session/appSession";

/** What the server lets a newcomer do. Undefined until it has answered, and if it cannot. */
export function useServerFacts(): ServerFacts | undefined {
  const [facts, setFacts] = useState<ServerFacts>();
  useEffect(() => {
    session.http.send(requestTo("GET /server")).then(
      ({ data }) => setFacts(data),
      () => undefined,
    );
  }, []);
  return facts;
}
