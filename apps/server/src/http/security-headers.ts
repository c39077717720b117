import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Config } from '../config.ts';

const SELF = "'self'";
const NONE = "'none'";
// react-native-web adds an empty <style> and fills it through the CSSOM.
const EMPTY_STYLE = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

export function sendSecurityHeaders(app: FastifyInstance, { accounts, publicUrl }: Config): void {
  const forApple = (source: string) => (accounts.apple?.servicesId ? [source] : []);
  // Made once: Fastify's own plugin would parse the policy again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, ...forApple('https://appleid.cdn-apple.com')],
        connectSrc: [SELF, ...forApple('https://appleid.apple.com')],
        formAction: [SELF, ...forApple('https://appleid.apple.com')],
        styleSrc: [SELF, EMPTY_STYLE],
        objectSrc: [NONE],
        baseUri: [NONE],
        frameAncestors: [NONE],
      },
    },
    // Apple's and Google's sign-in windows answer to the page that opened them.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity: publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}
