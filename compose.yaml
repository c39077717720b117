# Tripspan on SQLite, for a proxy on this machine to put behind HTTPS. Settings go in .env: see docs/hosting.md.
services:
  tripspan:
    build: .
    restart: unless-stopped
    # Longer than the ten seconds that the server takes to finish its requests.
    stop_grace_period: 15s
    ports:
      - 127.0.0.1:4280:4280
    env_file:
      - path: .env
        required: false
    environment:
      # Inside the container, that proxy's requests come from Docker's gateway.
      TRUSTED_PROXIES: ${TRUSTED_PROXIES:-172.16.0.0/12,192.168.0.0/16}
    volumes:
      - data:/data

volumes:
  data:
