// SmartThings pages hold 200 items. A smaller page makes the demo location exercise a client's paging.
const PAGE_SIZE = 25;

export function sendPage(request, response, items) {
    const pageIndex = Number(request.query.page ?? 0);
    const endIndex = (pageIndex + 1) * PAGE_SIZE;

    function createLink(index) {
        const url = new URL(request.originalUrl, `${request.protocol}://${request.host}`);
        url.searchParams.set('page', index);
        return { href: url.href };
    }

    response.json({
        items: items.slice(pageIndex * PAGE_SIZE, endIndex),
        _links: {
            next: endIndex < items.length ? createLink(pageIndex + 1) : null,
            previous: pageIndex > 0 ? createLink(pageIndex - 1) : null,
        },
    });
}
