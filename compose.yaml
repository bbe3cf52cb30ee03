services:
  multipush:
    build:
      context: .
      args:
        PUBLIC_URL: ${PUBLIC_URL:?set it in .env}
    env_file: .env
    environment:
      DATABASE_URL: postgres://multipush@postgres/multipush
      PGPASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
      HOST: 0.0.0.0
      PORT: 8080
    ports:
      - 127.0.0.1:8080:8080
    depends_on:
      postgres:
        condition: service_healthy
    stop_grace_period: 1m
    restart: unless-stopped

  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: multipush
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - data:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username multipush
      interval: 2s
      retries: 30
    restart: unless-stopped

volumes:
  data:
