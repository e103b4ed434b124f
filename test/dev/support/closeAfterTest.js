const openResources = [];

afterEach(async () => {
  for (const resource of openResources.splice(0).reverse()) {
    await resource.close();
  }
});

/** Returns `resource`, and closes it when the test ends. */
export function closeAfterTest(resource) {
  openResources.push(resource);
  return resource;
}
