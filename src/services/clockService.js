const clockService = { now: () => Date.now() };

export default clockService;
