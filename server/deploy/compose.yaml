name: pollpost

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-server: &server
  <<: *service
  build: ..
  init: true
  env_file: .env
  environment: &server-environment
    DATABASE_URL: postgresql://pollpost:${POSTGRES_PASSWORD:?set it in .env}@postgres/pollpost
    REDIS_URL: redis://redis
    PUBLIC_URL: https://${DOMAIN:?set it in .env}
  volumes:
    - media:/var/lib/pollpost/media
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_started

# Every running app holds a WebSocket open.
x-socket-limits: &socket-limits
  nofile: 200000

services:
  proxy:
    <<: *service
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN}
    ports:
      - "80:80"
      - "443:443"
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    ulimits: *socket-limits

  api:
    <<: *server
    deploy:
      replicas: ${API_PROCESS_COUNT:-2}
    environment:
      <<: *server-environment
      # Safe only while the proxy is the sole way in: never publish this service's port.
      FORWARDED_ALLOW_IPS: "*"
    healthcheck:
      test:
        [
          CMD,
          python,
          -c,
          "import httpx; httpx.get('http://127.0.0.1:8000/health').raise_for_status()",
        ]
      interval: 30s
    ulimits: *socket-limits

  worker:
    <<: *server
    command: celery --app pollpost.worker worker --beat --concurrency 4 --schedule /tmp/beat-schedule

  migrate:
    <<: *server
    command: alembic upgrade head
    restart: "no"
    depends_on:
      postgres:
        condition: service_healthy

  cli:
    <<: *server
    profiles: [cli]
    entrypoint: pollpost
    restart: "no"
    # Output includes passwords, keys and locations.
    logging:
      driver: none
    working_dir: /files
    volumes:
      - media:/var/lib/pollpost/media
      - ./files:/files

  postgres:
    <<: *service
    image: postgres:15
    # An error's detail can quote a row, coordinates included.
    command: postgres -c max_connections=300 -c shared_buffers=1GB -c log_error_verbosity=terse
    shm_size: 1gb
    environment:
      POSTGRES_USER: pollpost
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    healthcheck:
      # Over TCP, because the first start's temporary server listens on the socket only.
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, pollpost]
      interval: 5s
      retries: 20
    volumes:
      - database:/var/lib/postgresql/data

  redis:
    <<: *service
    image: redis:7
    # Redis holds nothing that has to survive a restart.
    command: [redis-server, --save, ""]

volumes:
  certificates:
  database:
  media:
