const started = new Set();

for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = start(...args);
    started.add(timer);
    return timer;
  };
}

const { clearTimeout } = globalThis;

/** A process takes its timers with it, such as those that expire cached queries. */
export function dropTimers() {
  started.forEach(clearTimeout);
  started.clear();
}
