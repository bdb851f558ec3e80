"""The server's dev entry point: `python -m dev --help`."""

if __name__ == "__main__":
    # Each import or report process imports this module, and does not need the whole server.
    import typer

    from dev.server import run_dev_server

    typer.run(run_dev_server)
