FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm run build

FROM node:24-slim
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
WORKDIR /app
COPY --from=build /source/package.json ./
COPY --from=build /source/bin bin
COPY --from=build /source/dist dist
# The server is one bundle, but for SQLite's binary.
COPY --from=build /source/node_modules/better-sqlite3 node_modules/better-sqlite3
RUN install -d -o node -g node -m 700 /data && ln -s /app/bin/tripspan.js /usr/local/bin/tripspan
USER node
VOLUME /data
EXPOSE 4280
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 4280}/readyz`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["tripspan"]
