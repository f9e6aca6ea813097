/** Text or controls that stick out of the screen's sides, and controls too small for a thumb. */
export const misfitsOf = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll("[dir=auto], [role=button], [role=tab]")]
      .filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
      .filter((element) => {
        const { left, right, width, height } = element.getBoundingClientRect();
        const isSmall =
          element.matches("[role=button], [role=tab]") && Math.min(width, height) < 44;
        return left < 0 || right > innerWidth + 0.5 || isSmall;
      })
      .map((element) => element.ariaLabel ?? element.textContent),
  );
