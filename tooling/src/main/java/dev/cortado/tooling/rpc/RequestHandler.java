package dev.cortado.tooling.rpc;

/** Computes a request's result, which Gson serializes. Null fields are omitted. */
@FunctionalInterface
public interface RequestHandler<P> {
  Object handleRequest(P params, RequestContext request) throws Exception;
}
