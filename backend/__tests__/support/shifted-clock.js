// Loaded into a server process with `--import`: its clock starts at CLOCK_STARTS_AT and runs on from there.
const RealDate = Date;
const shift = RealDate.parse(process.env.CLOCK_STARTS_AT) - RealDate.now();
const now = () => RealDate.now() + shift;

globalThis.Date = new Proxy(RealDate, {
  construct: (_target, values, subclass) => Reflect.construct(RealDate, values.length ? values : [now()], subclass),
  get: (target, name) => (name === 'now' ? now : target[name]),
});
