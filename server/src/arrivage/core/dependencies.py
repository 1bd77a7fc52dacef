from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from arrivage.core.resources import Resources
from arrivage.core.unit_of_work import UnitOfWork, open_unit_of_work


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


async def provide_unit_of_work(connection: HTTPConnection) -> AsyncIterator[UnitOfWork]:
    async with open_unit_of_work(connection.app.state.resources) as work:
        yield work


AppResources = Annotated[Resources, Depends(get_resources)]
# The function scope commits before the response is sent, so a failed commit never returns 200.
Work = Annotated[UnitOfWork, Depends(provide_unit_of_work, scope="function")]
