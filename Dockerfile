# .ci/production runs these same steps without Docker.
FROM node:24-slim AS pages
WORKDIR /multipush
COPY . .
# Needed only to serve under a sub-path.
ARG PUBLIC_URL
RUN npm ci && npm run build

FROM node:24-slim
WORKDIR /multipush
COPY . .
RUN npm ci --omit=dev --workspace apps/server
COPY --from=pages /multipush/apps/mobile/dist apps/mobile/dist
COPY --from=pages /multipush/apps/console/dist apps/console/dist
ENV HOST=0.0.0.0
USER node
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:8080/readyz').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--max-semi-space-size=16", "apps/server/src/main.ts"]
