"""What every feature uses: settings, transactions, errors, jobs and sockets."""
