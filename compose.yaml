services:
  app:
    build: .
    env_file: .env
    environment:
      DATABASE_URL: postgres://fairpenny:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/fairpenny
      HOST: 0.0.0.0
      PORT: '8080'
      PHOTO_DIR: /photos
    ports:
      - 127.0.0.1:8080:8080
    volumes:
      - photos:/photos
    depends_on:
      database:
        condition: service_healthy
    init: true
    restart: unless-stopped

  database:
    image: postgres:15
    environment:
      POSTGRES_USER: fairpenny
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username fairpenny
      interval: 5s
      retries: 12
    restart: unless-stopped

volumes:
  database:
  photos:
