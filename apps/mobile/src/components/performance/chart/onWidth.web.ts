export const onWidth = (report: (width: number) => void) => ({
  ref(element: HTMLElement) {
    const observer = new ResizeObserver(() => report(element.offsetWidth));
    observer.observe(element);
    return () => observer.disconnect();
  },
});
