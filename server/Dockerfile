FROM python:3.11-slim AS build
RUN pip install --no-cache-dir poetry==2.5.4
WORKDIR /app
# Dependencies first, so that a code change reuses their layer.
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile --no-cache
COPY alembic.ini ./
COPY migrations migrations
COPY pollpost pollpost
# The running user cannot write bytecode, so each command would compile the code again.
RUN poetry install --only-root && python -m compileall -q pollpost

FROM python:3.11-slim
RUN useradd --uid 1000 --create-home pollpost \
    && install --directory --owner pollpost --mode 700 /var/lib/pollpost/media
COPY --from=build /app /app
WORKDIR /app
ENV PATH=/app/.venv/bin:$PATH \
    PYTHONUNBUFFERED=1 \
    MEDIA_DIRECTORY=/var/lib/pollpost/media
USER pollpost
EXPOSE 8000
# The keep-alive outlasts a proxy's, so that the proxy never reuses a connection that is closing.
# An access log would take a fifth of the CPU and record observers' addresses.
# A client's only WebSocket frame is its token, and compression would cost memory for each phone.
CMD ["uvicorn", "--factory", "pollpost.main:create_app", "--host", "0.0.0.0", "--no-access-log", \
     "--timeout-keep-alive", "150", "--ws-max-size", "4096", "--ws-per-message-deflate", "false"]
