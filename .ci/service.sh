# Shared by the scripts that run a command beside a throw-away server.

free_port() {
  node -e "const s = net.createServer().listen(0, '127.0.0.1', () => {
    process.stdout.write(String(s.address().port));
    s.close();
  })"
}

new_password() {
  node -p 'crypto.randomUUID()'
}
