import typer

from arrivage.core.resources import Resources
from arrivage.core.runner import run_async
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.users import service
from arrivage.users.models import Role

app = typer.Typer(help="Manage accounts.", no_args_is_help=True)


async def save_role(resources: Resources, email: str, role: Role) -> None:
    async with open_unit_of_work(resources) as work:
        await service.set_role(work, email, role)


@app.command("set-role")
def set_role(email: str, role: Role) -> None:
    """Appoint a moderator, or make one a collector again."""
    run_async(save_role, email, role)
    typer.echo(f"{email} is now a {role}")
