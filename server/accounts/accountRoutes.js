export const addAccountRoutes = async (app, {accounts}) => {
  app.delete('/account', async ({caller}, reply) => {
    await accounts.deleteAccount(caller.userId);
    return reply.code(204).send();
  });
};
