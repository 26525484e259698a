# The full image has the compiler that the SQLite driver needs where no prebuilt one is offered.
# Not Node 24: compiled against 24.19 or later, that driver aborts (nodejs/node#65446).
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp \
  && npm install --global --allow-scripts=better-sqlite3 --prefix /app /tmp/home-delivery-*.tgz

FROM node:22-bookworm-slim
ENV NODE_ENV=production PATH=/app/bin:$PATH
COPY --from=build /app /app
RUN install -d -o node -g node /srv/data
WORKDIR /srv
USER node
VOLUME /srv/data
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["home-delivery"]
CMD ["serve", "--host", "0.0.0.0"]
