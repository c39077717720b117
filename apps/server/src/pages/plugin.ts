import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { FastifyPluginCallback } from 'fastify';
import type { Context } from '../context.ts';
import { androidAssociation, appleAssociation } from './associations.ts';
import { deleteAccount } from './delete-account.ts';
import type { Html } from './html.ts';
import { layout, STYLESHEET, STYLESHEET_PATH } from './layout.ts';
import { privacy } from './privacy.ts';
import { terms } from './terms.ts';

const PAGES = [
  { name: 'privacy', title: 'Privacy', standard: privacy },
  { name: 'terms', title: 'Terms', standard: terms },
  { name: 'delete-account', title: 'Delete your account', standard: deleteAccount },
];

function operatorsOwn(pagesDir: string | null, name: string): Html | null {
  const path = pagesDir && join(pagesDir, `${name}.html`);
  return path && existsSync(path) ? { markup: readFileSync(path, 'utf8') } : null;
}

/** What the app stores ask of a server: legal pages, account deletion and link associations. */
export const pages: FastifyPluginCallback<{ context: Context }> = (app, { context }, done) => {
  const settings = context.config.accounts;
  const serve = (path: string, type: string, body: string) =>
    app.get(path, (_request, reply) =>
      reply.type(`${type}; charset=utf-8`).header('cache-control', 'no-cache').send(body),
    );

  for (const { name, title, standard } of PAGES) {
    serve(
      `/${name}`,
      'text/html',
      layout(title, operatorsOwn(settings.pagesDir, name) ?? standard(settings)),
    );
  }
  serve(STYLESHEET_PATH, 'text/css', STYLESHEET);
  serve(
    '/.well-known/apple-app-site-association',
    'application/json',
    JSON.stringify(appleAssociation(settings)),
  );
  serve(
    '/.well-known/assetlinks.json',
    'application/json',
    JSON.stringify(androidAssociation(settings)),
  );
  done();
};
