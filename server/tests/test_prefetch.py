import pytest

from pollpost.prefetch import prefetch_batches


async def generate_batches(*batches, started_batches=None, error=None):
    for batch in batches:
        if started_batches is not None:
            started_batches.append(batch)
        yield batch
    if error:
        raise error


async def test_empty_batch_does_not_end_the_iteration():
    batches = prefetch_batches(generate_batches([1], [], [2]))

    assert [batch async for batch in batches] == [[1], [], [2]]


async def test_only_the_next_batch_is_read_ahead():
    started_batches = []
    batches = prefetch_batches(generate_batches([1], [2], [3], started_batches=started_batches))

    await anext(batches)

    assert started_batches == [[1], [2]]


async def test_failed_read_reaches_the_caller():
    batches = prefetch_batches(generate_batches([1], error=ConnectionError()))
    await anext(batches)

    with pytest.raises(ConnectionError):
        await anext(batches)
