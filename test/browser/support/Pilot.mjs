const CONTROL_ROLES = ['button', 'radio', 'switch', 'checkbox', 'tab'];
const LONG_PRESS_MS = 900;

/** Uses the app by touch, through accessible names, and counts its taps. */
export default class Pilot {
  taps = 0;

  constructor(page) {
    this.page = page;
  }

  // A dialog comes last in the page, and is what a finger would reach.
  control(name) {
    return CONTROL_ROLES.map(role =>
      this.page.getByRole(role, { name, exact: true }),
    )
      .reduce((either, other) => either.or(other))
      .last();
  }

  // Screens further down the stack stay in the page, hidden.
  part(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  field(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  tile(label) {
    return this.part('tile').filter({
      has: this.page.getByText(label, { exact: true }),
    });
  }

  async tap(...targets) {
    for (const target of targets) {
      this.taps += 1;
      await (target.tap ? target : this.control(target)).tap();
    }
  }

  keys(text) {
    return this.tap(
      ...[...text].map(key => (key === '.' ? 'Decimal point' : key)),
    );
  }

  async type(text) {
    this.taps += text.length;
    await this.page.keyboard.type(text);
  }

  async #touch(target, gesture) {
    await target.tap({ trial: true });
    const { x, y, width, height } = await target.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    const send = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    const start = { x: x + width * 0.8, y: y + height / 2 };
    await send('touchStart', start);
    await gesture(dx => send('touchMove', { ...start, x: start.x + dx }));
    await send('touchEnd');
  }

  hold(target) {
    return this.#touch(target, () => this.page.waitForTimeout(LONG_PRESS_MS));
  }

  swipeLeft(target) {
    return this.#touch(target, async moveBy => {
      for (let dx = -20; dx >= -180; dx -= 20) {
        await moveBy(dx);
      }
    });
  }

  /** Calls one of the preview's switches, such as 'clock.advance'. */
  standIn(name, value) {
    return this.page.evaluate(
      ([keys, arg]) =>
        keys.reduce((owner, key) => owner[key], window.standIns)(arg),
      [name.split('.'), value],
    );
  }

  async addPack(label, { chemistry, cells = 6, capacity, howMany } = {}) {
    await this.tap(/^Add (your first )?pack$/);
    await this.field('Label').fill(label);
    if (chemistry) {
      await this.tap(chemistry);
    }
    await this.tap(
      ...Array(Math.abs(cells - 6)).fill(
        cells > 6 ? 'More cells' : 'Fewer cells',
      ),
    );
    await this.field('Capacity').fill(String(capacity ?? ''));
    await this.field('How many').fill(String(howMany ?? ''));
    await this.tap('Save');
    await this.part('grid').waitFor();
  }

  async log(label, keys, mode) {
    await this.tap(this.tile(label), ...(mode ? [mode] : []));
    await this.keys(keys);
    await this.tap('Save');
    await this.part('grid').waitFor();
  }

  async buyPremium() {
    await this.tap('Settings', 'Get Premium', 'Buy Premium');
    await this.text('Premium is yours').waitFor();
    await this.tap('Back');
  }

  async choose(button, file) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles(file);
  }

  async download(button) {
    const download = this.page.waitForEvent('download');
    await this.tap(button);
    return download;
  }
}
