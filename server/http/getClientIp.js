import {normalizeIP} from '@fastify/rate-limit';

/**
 * Returns the client's IPv4 address or IPv6 subnet as a trusted proxy reported
 * it, or null. The socket's own address is the proxy's, which all users share.
 */
export const getClientIp = request =>
  request.ips?.length > 1 ? normalizeIP(request.ip) : null;
