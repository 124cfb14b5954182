import axios from 'axios';

/**
 * Answers the app's HTTP calls in place of the network. A handler returns a reply body, or
 * `refusal(…)`, or `hang`; one that throws is a network failure.
 */
export function fakeServer(handlers = {}) {
  const calls = [];
  process.env.EXPO_PUBLIC_API_URL = 'https://market.test';
  axios.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const call = { route, query: config.params, headers: config.headers.toJSON(), body };
    calls.push(call);
    const reply = await handlers[route](call);
    if (reply === hang) {
      await new Promise((_, reject) => config.signal.addEventListener('abort', reject));
    }
    return { config, headers: {}, status: 200, data: reply, ...reply?.refusal };
  };
  return { handlers, calls, callsTo: (route) => calls.filter((call) => call.route === route) };
}

export const hang = Symbol('never answers');

export const refusal = (status, data) => ({ refusal: { status, data } });

export function unreachable() {
  throw new Error('Network Error');
}

export const config = {
  currency: 'USD',
  timeZone: 'UTC',
  deliveryFee: 300,
  onlinePayment: false,
  demo: false,
};

export const userNamed = (uid, changes) => ({
  uid,
  role: 'customer',
  name: uid,
  phone: '+14155550123',
  email: null,
  status: 'approved',
  notificationsEnabled: true,
  deletionRequested: false,
  mustChangePassword: false,
  createdAt: '2026-01-01T00:00:00Z',
  ...changes,
});
