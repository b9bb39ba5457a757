import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Logs one line for each request, where Fastify's default logs two. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = {
      method: request.method,
      // URLs can hold payment page tokens, so the log names the route pattern instead.
      route: request.routeOptions.url,
      remoteAddress: request.ip,
      statusCode: reply.statusCode,
      responseTimeMs: Math.round(reply.elapsedTime),
      cause: error?.message,
    };
    request.log.info(fields, 'Request completed');
  }
}
