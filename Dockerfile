# .ci/production runs the same build from a folder of its own, without Docker.
FROM node:24-slim AS build
WORKDIR /multipush
COPY . .
# Needed only to serve under a sub-path.
ARG PUBLIC_URL
RUN npm ci && npm run build

FROM node:24-slim
WORKDIR /multipush
COPY --from=build /multipush/dist .
ENV HOST=0.0.0.0
USER node
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:8080/readyz').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--max-semi-space-size=16", "apps/server/src/main.js"]
