services:
  server:
    build: .
    env_file: .env
    environment:
      DATABASE_URL: postgres://home_delivery:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/home_delivery
      # The HTTPS proxy on this machine reaches the container from Docker's private network.
      TRUST_PROXY: uniquelocal
    ports:
      - 127.0.0.1:3000:3000
    depends_on:
      database:
        condition: service_healthy
    stop_grace_period: 30s
    restart: unless-stopped

  database:
    image: postgres:15
    environment:
      POSTGRES_USER: home_delivery
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U home_delivery
      interval: 5s
    restart: unless-stopped

volumes:
  database:
