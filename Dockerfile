FROM node:22-bookworm-slim AS build
WORKDIR /app
ENV EXPO_NO_TELEMETRY=1
COPY . .
RUN npm ci && npm run build && npm ci --omit=dev --workspace backend

FROM node:22-bookworm-slim
WORKDIR /app
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8080 PHOTO_DIR=/photos
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/backend/dist backend/dist
COPY --from=build /app/frontend/dist frontend/dist
RUN install -d -o node -g node /photos
USER node
VOLUME /photos
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((r) => process.exit(r.ok ? 0 : 1))"]
CMD ["node", "backend/dist/main.js"]
