subskill: Inferences
questions:
  - id: inf-001
    difficulty: easy
    topic: kora repertoire
    passage: |-
      The kora is a West African harp whose traditional pieces are handed down by ear within families of musicians. A music student who had learned one such piece from a recording assumed that it had a single correct form. Then she heard three respected players perform it. All three used the same short, repeating bass pattern, but each added different melodies above it, and none played it the same way twice. Expert listeners praised every performance as faithful to the piece. The student’s experience suggests that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the recording she had used contained several mistakes.'
        mistake: |-
          The live versions differed from one another and were all accepted. A version can therefore be different without being mistaken, including the recorded one.
      - text: 'a kora piece can vary considerably and still be considered correct.'
        correct: true
      - text: 'kora players are freer to change bass patterns than melodies.'
        mistake: |-
          This gets the two parts backward. The bass pattern was the same for all three players, while the melodies were what changed.
      - text: 'expert listeners prefer new kora pieces to traditional ones.'
        mistake: |-
          The experts heard only one traditional piece, and they praised the players for being faithful to it. No new pieces were compared with it.
    rationale: |-
      The student began by assuming that the piece had “a single correct form.” She then heard several different versions, and experts called all of them faithful. Her assumption must have been wrong: more than one version can count as correct.
      When a passage states an assumption and then gives evidence against it, the ending usually revises that exact assumption.

  - id: inf-002
    difficulty: medium
    topic: nickel-accumulating plants
    passage: |-
      Certain plants draw nickel from the soil and store it in their leaves at concentrations toxic to most insects. Botanist Sari Nasution hypothesizes that in one such shrub the metal has taken over the job of defense entirely, allowing the species to stop producing the bitter compounds that protect its close relatives. The shrub grows normally in nickel-free soil, as do the relatives, which never store the metal. Nasution plans to raise all the species in such soil and expose them to leaf-eating insects. If her hypothesis is correct, then ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the shrub should suffer more insect damage than its relatives do.'
        correct: true
      - text: 'the shrub and its relatives should suffer similar amounts of insect damage.'
        mistake: |-
          Removing nickel seems to make conditions equal, but the relatives would still have their bitter compounds. Only the shrub would be left without protection.
      - text: 'the shrub should produce more bitter compounds than its relatives do.'
        mistake: |-
          Switching to a backup defense would be useful, but the hypothesis is that the species has stopped making those compounds and relies entirely on nickel.
      - text: 'the relatives should suffer more insect damage than they do in soil containing nickel.'
        mistake: |-
          The relatives never store nickel, so taking it out of the soil removes none of their defenses. The hypothesis predicts no change for them.
    rationale: |-
      Take the hypothesis as true. The shrub’s only defense is nickel, while its relatives use bitter compounds. In nickel-free soil, the shrub has nothing to store and is defenseless, but the relatives are as protected as ever. Insects should do more harm to the shrub.
      For a prediction, work out what the experiment takes away from each group and what each has left.

  - id: inf-003
    difficulty: hard
    topic: remora suction discs
    passage: |-
      Remoras ride on larger marine animals, clinging by means of a suction disc atop the head. Examining a museum’s specimens of one species, Sina Leota found that those taken from rough-skinned hosts had proportionally larger discs than those taken from smooth-skinned hosts, and she initially inferred that large-disced individuals favor rough-skinned hosts. The specimens, however, had all been removed from hosts hauled aboard fishing vessels, a violent process that dislodges many remoras. In subsequent tests, discs of all sizes withstood comparable jolts on smooth surfaces, whereas on rough surfaces only the largest held. It is therefore possible that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the collection understates how common large-disced remoras are on smooth-skinned hosts in the wild.'
        mistake: |-
          On smooth surfaces, discs of every size held. Hauling wouldn’t have removed large-disced remoras in particular, so that part of the collection should be representative.
      - text: 'remoras on the two kinds of hosts differ less in disc size in the wild than they do in the collection.'
        correct: true
      - text: 'small-disced remoras avoid rough-skinned hosts in the wild even more strongly than the collection suggests.'
        mistake: |-
          A weak grip sounds like a reason to avoid those hosts. But hauling would strip small-disced riders from them, making any avoidance look stronger than it is.
      - text: 'the collection understates the average disc size of remoras that ride on rough-skinned hosts in the wild.'
        mistake: |-
          This picks the right group but the wrong direction. If small-disced remoras fell off before collection, the remaining specimens would overstate the average.
    rationale: |-
      The museum has only remoras that stayed attached during hauling. On smooth hosts, all sizes would stay on. On rough hosts, only large-disced ones would. That filter could create the size difference that Leota saw even if wild remoras on both kinds of hosts are much alike.
      When a passage explains how a sample was gathered, ask who was left out and which way that pushes the result.

  - id: inf-004
    difficulty: easy
    topic: personal space across cultures
    passage: |-
      How close is too close? To find out, a team of psychologists asked adults in two countries to stand still while another person slowly walked toward them and to say “stop” when they began to feel uncomfortable. When the approaching person was a close friend, participants in both countries stopped the person at about 50 centimeters. When the person was a stranger, participants in the first country said “stop” at about 80 centimeters, while those in the second did so at about 120 centimeters. These results suggest that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the groups differ more in the space they want from strangers than in the space they want from friends.'
        correct: true
      - text: 'people in the second country want more space than people in the first do, no matter who is approaching.'
        mistake: |-
          That holds for strangers only. When a friend approached, people in both countries were comfortable down to the same distance, about 50 centimeters.
      - text: 'people in the first country are just as comfortable standing near strangers as standing near friends.'
        mistake: |-
          They let strangers come closer than the other group did, but they still stopped strangers at 80 centimeters and friends at 50.
      - text: 'people in the second country tend to have fewer close friends than people in the first country do.'
        mistake: |-
          The study measured comfortable distances. Wanting more room from strangers tells you nothing about how many friends a person has.
    rationale: |-
      Line up the results. With friends, the two groups matched at about 50 centimeters. With strangers, they were far apart, at 80 and 120 centimeters. So the difference between the countries shows up with strangers and not with friends.
      When two groups are tested in two situations, note where they agree and where they differ. The conclusion has to fit both results.

  - id: inf-005
    difficulty: hard
    topic: metric system origins
    passage: |-
      France introduced the metric system in the 1790s to replace a welter of local measures. Historian Paul Cassidy reports that in one province, nearly all land-sale contracts were expressed in metric units by 1810, and he concludes that residents had quickly come to think in those units. Such contracts, however, were drawn up by notaries, who risked fines for recording any other measures. Moreover, the areas Cassidy tabulates are seldom round figures: the same few awkward decimals recur, each equal to a whole number of the province’s traditional units, even for parcels newly carved out of larger estates. The contracts thus ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'suggest that notaries often disregarded the requirement to use metric units when recording sales of newly created parcels.'
        mistake: |-
          Traditional units lie behind the figures, but the figures themselves are metric. Converting the old measures into awkward decimals is how notaries obeyed the rule.
      - text: 'indicate that residents had adopted metric units for dividing land but continued to use traditional units for other purposes.'
        mistake: |-
          Dividing land is just where the old units show through, since new parcels came in whole traditional units. Other purposes aren’t covered by these contracts.
      - text: 'contain awkward figures mainly because the boundaries of the parcels had been fixed before metric units were introduced.'
        mistake: |-
          Old boundaries would explain odd decimals for old parcels. But the same decimals appear for parcels “newly carved out,” which could have been any size.
      - text: 'are better evidence of how transactions had to be recorded than of how the parties to them reckoned the size of land.'
        correct: true
    rationale: |-
      Notaries had to write metric figures, so the units on the page needn’t reflect anyone’s thinking. The figures also convert to whole traditional units, even for brand-new parcels, which suggests that people still measured the old way and notaries translated. The contracts show compliance with a rule, not the mental change that Cassidy claims.
      Ask who produced a record and why before deciding what it can prove.

  - id: inf-006
    difficulty: medium
    topic: Murano glassblowing
    passage: |-
      Renaissance glassblowers on the Venetian island of Murano made their clear glass with plant ash imported from the eastern Mediterranean. Workshops in northern Europe, some staffed by Murano-trained emigrants, copied Venetian designs closely. Studying a set of Venetian-style goblets unearthed in a northern town, Elise Laine found that the glass was chemically identical to Murano’s. The goblets might have been shipped from Venice, she reasoned, or blown locally from imported materials. She then learned that the same deposit held collapsed, half-formed goblets of identical composition, pieces no merchant would have paid to transport. This discovery suggests that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the goblets’ chemical match with Murano glass probably reflects where their materials came from, not where they were shaped.'
        correct: true
      - text: 'the goblets were probably shaped in the northern town from materials that the glassblowers had gathered nearby.'
        mistake: |-
          The failed pieces do point to local shaping. However, their chemistry matches Murano’s, and the local option that Laine considers involves imported materials.
      - text: 'Murano’s workshops probably sent their flawed goblets north and reserved their best pieces for buyers in Venice.'
        mistake: |-
          This tries to keep the shipping explanation alive, but the text says that no merchant would have paid to transport collapsed, half-formed pieces.
      - text: 'the northern town’s glassblowers probably had not been trained on Murano, though they were familiar with its designs.'
        mistake: |-
          Spoiled goblets might hint at inexperience, but skilled workers spoil pieces too. The discovery shows where the work happened and leaves the workers’ training unknown.
    rationale: |-
      Laine has two explanations: the goblets were shipped from Venice, or they were blown locally from imported materials. Ruined pieces wouldn’t have been shipped, so they must have been made on the spot, and they share the goblets’ composition. That favors local blowing with the same ingredients that Murano used.
      If a text sets out two possibilities and undercuts one, choose the other, with all its details intact.

  - id: inf-007
    difficulty: hard
    topic: Muisca offerings
    passage: |-
      The Muisca of present-day Colombia cast small gold figures as offerings. Gold cannot be radiocarbon dated, but the charcoal mixed into clay casting molds can, and traces sometimes remain in a figure’s crevices. Such a date records when the wood grew, which may have been long before it was burned. Suppose that an offering jar, sealed once and never reopened, holds two figures, one with charcoal dating to about 1100 CE and the other with charcoal dating to about 1350 CE. An archaeologist might take this as proof that the first figure was kept as an heirloom for generations before being offered. In fact, the dates establish only that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the first figure was cast before the second, though perhaps by much less than 250 years.'
        mistake: |-
          This sounds cautious but still assumes an order. Wood that grew around 1100 could have been burned for a mold after the second figure was made.
      - text: 'the jar was sealed no earlier than about 1350 CE, though both figures may have been new at the time.'
        correct: true
      - text: 'both figures were cast no later than about 1350 CE, though the jar may have been sealed long afterward.'
        mistake: |-
          The limit runs the other way. A figure can’t be older than the wood in its mold, but it can be much younger.
      - text: 'the jar was sealed between about 1100 and 1350 CE, though neither figure can be dated precisely.'
        mistake: |-
          Splitting the difference ignores the single sealing. The jar couldn’t have been closed before the wood used to make the second figure had grown.
    rationale: |-
      A charcoal date gives the earliest time a figure could have been cast, since the wood may have been old when burned. The second figure dates from 1350 or later, and the jar was sealed after that figure went in. The first figure could be just as recent if its mold contained old wood.
      With dating evidence, decide whether each date means “no earlier than” or “no later than.”

  - id: inf-008
    difficulty: easy
    topic: lungfish estivation
    passage: |-
      When its pond dries up, an African lungfish burrows into the mud and surrounds itself with a cocoon of hardened mucus. It can remain there for months, living off energy stored in its body while the cocoon keeps it from drying out. Its gills are useless without water, so during this time the fish depends on its lungs, breathing air that reaches it through a narrow passage leading up to the surface. It follows that even a well-fed lungfish in an undamaged cocoon would be unlikely to last through the dry season if ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'there were no food in the mud around its burrow.'
        mistake: |-
          Most animals need regular meals, but a buried lungfish lives off energy stored in its body. It doesn’t need to find food in the mud.
      - text: 'it were unable to use its gills for several months.'
        mistake: |-
          That is the normal situation for a buried lungfish. Its gills are useless without water, and it survives by using its lungs.
      - text: 'the passage above it became tightly sealed.'
        correct: true
      - text: 'the pond above it lost all of its water.'
        mistake: |-
          A dry pond is the very condition that burrowing allows the fish to survive. The cocoon protects it from drying out.
    rationale: |-
      The buried fish needs three things: stored energy, a cocoon, and air. The final sentence grants the first two, since the fish is well fed and its cocoon is undamaged. That leaves air, which arrives through the narrow passage. If the passage were sealed, the fish couldn’t breathe.
      To find what would cause a failure, list what the text says is required.

  - id: inf-009
    difficulty: medium
    topic: tool lending libraries
    passage: |-
      Tool libraries lend drills, ladders, and saws much as ordinary libraries lend books. In a survey of one city, sociologist Grace Odhiambo found that tool library members completed twice as many home repairs per year as nonmembers did, and local officials cited the finding as proof that access to free tools leads people to take better care of their homes. But the survey also showed that most members had joined shortly after buying an older house that needed extensive work, whereas most nonmembers lived in recently built housing. The officials’ conclusion is therefore questionable because ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'members might have made more repairs than nonmembers even if the library had not existed.'
        correct: true
      - text: 'members might have completed fewer repairs than they reported in the survey.'
        mistake: |-
          People can exaggerate on surveys, but the text gives no reason to doubt the counts. The new information concerns the kinds of houses they live in.
      - text: 'nonmembers might have been unaware that the library would lend them tools for free.'
        mistake: |-
          Perhaps some were, but that wouldn’t weaken the claim that free tools encourage repairs. It also ignores the evidence about older and newer housing.
      - text: 'nonmembers’ homes might have needed more work than the library’s tools could handle.'
        mistake: |-
          This assigns the needy houses to the wrong group. Members had the homes requiring extensive work, while nonmembers mostly lived in new ones.
    rationale: |-
      Members and nonmembers differ in more than access to tools: members own houses that need a lot of work. That need could explain both why they joined and why they made more repairs. They might have done those repairs with or without a library.
      Before accepting that one thing causes another, check whether a third factor could be producing both.

  - id: inf-010
    difficulty: hard
    topic: oxbow lake formation
    passage: |-
      When a river cuts across one of its own bends, the abandoned loop becomes an oxbow lake once sand plugs its ends. Sand travels along the riverbed and enters the loop only while a substantial current does; after plugging, the loop receives just the fine mud that floods carry over the banks, which accumulates far more slowly. The angle at which the loop branches from the new channel is critical. Where that angle is wide, the diverted current stalls immediately and drops its sand at the entrance; where it is narrow, the current persists, spreading sand along the loop’s length. Other things being equal, then, a loop that branches at a wide angle should ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'be plugged sooner than one that branches at a narrow angle and thus be quicker to fill completely with sediment.'
        mistake: |-
          The plug does form sooner, but it shuts out sand. Afterward the loop gets only slowly accumulating mud, so early plugging delays its filling.
      - text: 'remain connected to the river longer than one that branches at a narrow angle and thus collect more sand.'
        mistake: |-
          A wide angle may sound like a wide-open entrance. In the text, though, it makes the current drop sand right at the entrance, closing it.
      - text: 'hold open water longer than one that branches at a narrow angle and eventually contain a higher proportion of mud.'
        correct: true
      - text: 'fill more slowly than one that branches at a narrow angle and eventually contain a higher proportion of sand.'
        mistake: |-
          Slower filling is right, but the reason for it is that sand gets shut out. It is the narrow-angle loop that receives sand along its length.
    rationale: |-
      Follow the chain. A wide angle piles sand at the entrance, so the loop is plugged while most of it is still empty. From then on, only mud gets in, and mud builds up slowly. The lake lasts longer and ends up filled mostly with mud. A narrow-angle loop takes in much more sand first.
      Carry a process through to its last step: quick to close doesn’t mean quick to fill.

  - id: inf-011
    difficulty: medium
    topic: Barragán’s colored walls
    passage: |-
      Mexican architect Luis Barragán is known for rough plaster walls painted in intense pinks and yellows. An architect designing a courtyard in his style must choose between two paints. A traditional lime wash soaks into plaster, preserving the grainy texture that makes such walls seem to change as the sun moves, but it fades within a few years. An acrylic coating keeps its color for decades but forms a film that smooths over the grain. Her clients care most about the shifting play of light, though they had also hoped to avoid regular upkeep. It seems, then, that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the acrylic coating would provide the effect the clients value most, though at the cost of some color.'
        mistake: |-
          Acrylic keeps its color well. What it sacrifices is the grainy texture, which creates the play of light that the clients care about most.
      - text: 'the lime wash would satisfy both of the clients’ wishes as long as the plaster is sufficiently rough.'
        mistake: |-
          Roughness helps with the light, but nothing suggests that it prevents fading. The wall would still need the upkeep that the clients hoped to avoid.
      - text: 'the clients will have to accept periodic repainting to keep vivid walls with the quality they value most.'
        correct: true
      - text: 'the clients will have to choose paler colors than Barragán did if they want the walls to change with the sun.'
        mistake: |-
          The changing look depends on texture, not on the shade chosen. Lime wash does fade, but it can be reapplied, so pale walls aren’t required.
    rationale: |-
      The clients’ top priority is the play of light. That depends on grainy texture, which only the lime wash preserves. Lime wash fades within a few years, so keeping the color strong means repainting, the upkeep they had hoped to avoid.
      In a trade-off, find the goal that ranks first, pick the option that meets it, and then name what must be given up.

  - id: inf-012
    difficulty: easy
    topic: reminiscence bump
    passage: |-
      When older adults are asked to recall important events in their lives, they tend to name an especially large number from their teens and twenties. Psychologists call this pattern the reminiscence bump. Linh Vu recently found a strong bump in a study of 200 retirees. Her instructions, however, asked participants to describe only their happiest memories, and she collected no others. A news report claimed that the study showed that people’s sad memories also cluster in early adulthood. This claim is not justified, because Vu’s study ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'showed that sad memories come mostly from later in life.'
        mistake: |-
          This replaces one unsupported claim with another. Vu collected no sad memories, so she couldn’t show that they come from any particular age.
      - text: 'asked only about events from participants’ teens and twenties.'
        mistake: |-
          Vu did restrict her request, but by feeling and not by age. The clustering in the teens and twenties was what she found, not what she asked for.
      - text: 'found only a weak bump among participants’ happy memories.'
        mistake: |-
          The text calls the bump “strong.” The report’s error lies in stretching that solid result to cover a different kind of memory.
      - text: 'gathered no information about when sad events occurred.'
        correct: true
    rationale: |-
      Vu asked for “only their happiest memories” and collected no others. The news report makes a claim about sad memories, which she never studied. Her results can’t show when those memories cluster, one way or the other.
      A study supports conclusions only about what it measured. Compare the subject of the claim with the subject of the data.

  - id: inf-013
    difficulty: hard
    topic: Nalanda monastery
    passage: |-
      Nalanda, a Buddhist monastery in eastern India, drew students from across Asia for centuries. Historian Meera Deshpande argues that two commentaries, written by monks who lived in different countries after studying there, derive from a common source, perhaps a teacher’s lectures. A skeptic might counter that the later monk simply copied the earlier one’s book, which would equally explain why both present the same unusual arguments in the same order. But both also quote an older scripture, and at several points where every copy of the earlier commentary, including the author’s own, breaks off a quotation midway, the later one continues it accurately. If, as Deshpande maintains, the later monk never had access to the scripture itself, then ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the later monk probably consulted a more complete copy of the earlier commentary than any that survives.'
        mistake: |-
          A lost, fuller copy would rescue the skeptic, but even the author’s own copy breaks off. The missing words were never in that commentary.
      - text: 'the later monk could not have read the earlier commentary, despite the similarity of their arguments.'
        mistake: |-
          This goes a step too far. The later monk needed some additional source for the quotations, but he might have read the earlier book as well.
      - text: 'the earlier monk must have shortened the quotations because he had not had access to the scripture either.'
        mistake: |-
          The condition concerns only the later monk. The earlier one could have known the full scripture and cut the quotations short for any number of reasons.
      - text: 'the earlier commentary cannot by itself account for all the material that appears in the later one.'
        correct: true
    rationale: |-
      The later monk accurately quotes words that the earlier commentary never contained. He couldn’t have taken them from that book, and we are told to assume he didn’t get them from the scripture. They came from somewhere else, so simple copying isn’t the whole explanation.
      Rule out only as much as the evidence requires. Showing that a source was not enough doesn’t show that it was never used.

  - id: inf-014
    difficulty: easy
    topic: Martian dust devils
    passage: |-
      Dust settling on solar panels gradually reduces the power available to a robot on Mars. Passing whirlwinds, called dust devils, can sweep the panels clean. Engineers planning a mission are comparing two possible landing sites. The sites receive the same amount of sunlight, and dust settles from the air at about the same rate at both. Images taken from orbit, however, show that dust devils cross the northern site frequently and almost never cross the southern one. The engineers can reasonably expect that a solar-powered robot would ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'collect dust on its panels more quickly at the northern site.'
        mistake: |-
          The name “dust devil” suggests more dust, but the text says these whirlwinds clean panels. Dust settles at the same rate in both places.
      - text: 'lose power at about the same rate at the two sites.'
        mistake: |-
          The sites are alike in sunlight and settling dust, but this overlooks their one difference: only the northern site gets frequent cleanings.
      - text: 'receive more hours of sunlight at the southern site.'
        mistake: |-
          You might picture a calmer site as sunnier, but the text states directly that the two sites receive the same amount of sunlight.
      - text: 'keep more of its power over time at the northern site.'
        correct: true
    rationale: |-
      Dust on the panels reduces power, and dust devils remove that dust. The two sites are the same except that the northern one has frequent dust devils. A robot there would have its panels cleaned more often and so would hold on to more of its power.
      When two cases match in every way but one, base your conclusion on that one difference.

  - id: inf-015
    difficulty: medium
    topic: pansori storytelling
    passage: |-
      In the Korean art of pansori, one singer, accompanied by a drummer, tells a story that can take many hours. Spectators traditionally call out encouragement, and singers respond by stretching a scene that is going well or improvising a joke. To reach audiences abroad, one company projects translations above the stage. Surveys show that these help newcomers follow the plot, but the slides are prepared in advance, and any departure from them leaves viewers confused. The company’s singers have accordingly agreed to perform exactly what is on the slides. The company’s approach thus ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'makes the stories more accessible while limiting singers’ ability to adapt to their listeners.'
        correct: true
      - text: 'preserves singers’ freedom to improvise while making the plots harder for newcomers to follow.'
        mistake: |-
          The gain and the loss are swapped here. Newcomers follow the plot more easily, and improvising is what the singers have agreed to give up.
      - text: 'attracts larger audiences abroad while reducing interest in pansori among Korean spectators.'
        mistake: |-
          This has the shape of a trade-off, but the text reports nothing about audience sizes or about how spectators in Korea have reacted.
      - text: 'helps newcomers understand the stories while requiring singers to leave out the longest scenes.'
        mistake: |-
          The benefit is right, but the cost isn’t. Singers can no longer stretch a scene on the spot, which is different from dropping long scenes.
    rationale: |-
      Identify one gain and one loss. The translations help newcomers follow the plot. But singers must stick to the slides, so they can no longer stretch scenes or add jokes in response to the crowd, as they traditionally do.
      When the choices each have two halves, hold both halves to the text. A correct benefit paired with an invented cost is still wrong.

  - id: inf-016
    difficulty: hard
    topic: library fine elimination
    passage: |-
      After a public library abolished overdue fines, the share of loans returned late rose from 12 to 18 percent, which critics took as evidence that borrowers grow careless when lateness costs nothing. Analyst Karim Farouk observes that the two figures do not describe the same people. Under the old policy, anyone whose unpaid fines passed a threshold was barred from borrowing, so the earlier figure omits thousands of cardholders, most of whom had a long record of late returns. When fines were abolished, those accounts were restored, and many of their holders resumed borrowing. Farouk’s observation raises the possibility that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the earlier figure exaggerates how often the library’s cardholders as a whole were inclined to return items late.'
        mistake: |-
          The earlier figure is skewed, but in the other direction. Leaving out habitually late borrowers made cardholders look more punctual than they were.
      - text: 'the cardholders whose accounts were restored became less punctual once they no longer faced the prospect of fines.'
        mistake: |-
          These people already had long records of lateness. Their return could raise the rate with no change in their habits, and Farouk reports none.
      - text: 'the old policy had no effect on the share of loans returned late, even though it reduced the number of borrowers.'
        mistake: |-
          Fines may not have changed anyone’s habits, but the policy would still have lowered the late share by barring the people most often late.
      - text: 'the old policy held down the rate of late returns without making any individual borrower more likely to be punctual.'
        correct: true
    rationale: |-
      The critics assume that the same borrowers changed their behavior. Farouk shows that the group itself changed: habitually late people were excluded from the first figure and included in the second. The old policy could have kept the rate low just by keeping those people out, with nobody acting differently because of fines.
      An average can move because individuals change or because different individuals are being counted. Check for both.

  - id: inf-017
    difficulty: easy
    topic: vestibular balance
    passage: |-
      People keep their balance using information from the eyes, the feet, and the vestibular organs of the inner ear. For a class project, a student set out to test how much vision contributes. She first timed classmates as they stood on one leg on a hard floor with their eyes open. She then timed them as they stood on one leg on a soft foam pad with their eyes closed. The classmates lost their balance much sooner in the second test. However, the student can’t be sure that lack of vision was the cause, since ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the classmates had their eyes closed during both tests.'
        mistake: |-
          That would ruin a test of vision, but it isn’t what happened. The classmates kept their eyes open during the first test.
      - text: 'a different group of classmates took part in each test.'
        mistake: |-
          Switching groups can spoil a comparison, but the student “then timed them,” meaning that the same classmates did both of the tests.
      - text: 'the surface under the classmates’ feet also changed between tests.'
        correct: true
      - text: 'the classmates stayed balanced for about as long in both tests.'
        mistake: |-
          The results were clearly different, since people lost their balance “much sooner” the second time. The open question is what caused that difference.
    rationale: |-
      Compare the two tests. The eyes went from open to closed, but the surface also went from hard floor to soft foam. Since balance depends on information from the feet as well as the eyes, either change could explain the result.
      A fair experiment changes one thing at a time. If two things change together, you can’t tell which one mattered.

  - id: inf-018
    difficulty: hard
    topic: columnar basalt
    passage: |-
      As a lava flow cools, cracks advance inward from its surfaces, dividing the rock into columns; the faster the cooling, the narrower the columns. If heat escapes solely by conduction through the solidified rock, cooling must slow with distance from the surface. On that assumption, Inês Teixeira expected the columns in one thick flow to widen steadily from both the top and the base toward the interior. Those rising from the base do. Those descending from the top widen for two meters, then abruptly narrow and remain narrow far into the flow, though the rock’s composition is uniform throughout. Teixeira’s observations most strongly suggest that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the flow’s upper portion lost heat by some means other than conduction from the moment it began to solidify.'
        mistake: |-
          Another way of losing heat is needed, but not from the start. The top two meters widen just as conduction predicts, and the change comes afterward.
      - text: 'the flow’s uppermost two meters insulated the lava beneath them more effectively than Teixeira had assumed.'
        mistake: |-
          Better insulation would slow the cooling below and make the columns wider. They become narrower there, which signals that cooling sped up.
      - text: 'an additional means of heat loss began to affect the flow’s upper portion after a crust had already formed.'
        correct: true
      - text: 'conduction carried heat out through the flow’s base more rapidly than it carried heat out through the top.'
        mistake: |-
          The base fits the conduction model, but that doesn’t make it faster. No difference in conduction rates would explain columns that suddenly narrow with depth.
    rationale: |-
      Translate width into speed: narrower columns mean faster cooling. Conduction alone can only make cooling slow down with depth. The top two meters follow that pattern, but below them cooling suddenly sped up. Because the rock solidified from the surface inward, something besides conduction must have started removing heat after those two meters had hardened.
      Notice exactly where a prediction stops working; that tells you when the assumption failed.

  - id: inf-019
    difficulty: medium
    topic: compulsory voting
    passage: |-
      Where voting is optional, a campaign can gain ground in two ways: by persuading undecided citizens or by motivating existing supporters who might otherwise stay home. Political scientist Daniel Abbott argues that parties adopt strongly partisan messages chiefly for the second purpose, since such messages excite loyal supporters even as they put off the undecided. Where voting is compulsory and the requirement is enforced, however, nearly all of a party’s supporters cast ballots whether or not they feel enthusiastic. If Abbott is right, introducing compulsory voting would likely ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'make loyal supporters more enthusiastic about their parties’ candidates.'
        mistake: |-
          More supporters would vote, but because they must. The text separates turnout from excitement by saying they cast ballots “whether or not” they are enthusiastic.
      - text: 'give parties less reason to use strongly partisan messages.'
        correct: true
      - text: 'lead parties to spend less effort on persuading undecided citizens.'
        mistake: |-
          This drops the wrong strategy. With supporters certain to vote, persuading the undecided would be the main way left to gain ground.
      - text: 'make strongly partisan messages more appealing to undecided citizens.'
        mistake: |-
          Requiring people to vote changes whether they show up. Nothing suggests it would change their dislike of the messages that put them off.
    rationale: |-
      According to Abbott, partisan messages have a benefit, getting supporters to the polls, and a cost, putting off the undecided. Compulsory voting gets supporters to the polls anyway. The benefit disappears while the cost remains, so parties would have less reason to use such messages.
      If you know why people do something, you can predict what happens when that reason is removed.

  - id: inf-020
    difficulty: hard
    topic: Jomon settlements
    passage: |-
      Some settlements of Japan’s Jomon period contain dozens of pit dwellings, but the dwellings need not all have stood at once. An abandoned pit remained an open hollow for decades, and anyone living nearby typically used it for refuse. At one site with forty dwellings, all built within a span of thirty years, archaeologist Mai Vang has found that fragments of a single pot, evidently discarded together when it broke, often lie partly in one pit’s refuse and partly embedded in the floor of the house where it was used. Vang hypothesizes that the site was home to just a few households, which repeatedly rebuilt, rather than to forty that departed together. Her hypothesis would lead one to expect that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'most pits will contain little refuse, and the fragments in them will match those in their own floors.'
        mistake: |-
          This fits the rival account. If forty households left together, nobody would remain to throw rubbish from occupied houses into the empty pits.
      - text: 'pairs of dwellings will commonly each hold refuse that matches fragments in the other’s floor.'
        mistake: |-
          Matches should run one way. A pit takes refuse only after it is abandoned, so two dwellings can’t each have been abandoned before the other.
      - text: 'fragments in the floors of the oldest dwellings will commonly match refuse in the pits of the newest.'
        mistake: |-
          The order is backward. While the oldest houses were in use, the newest hadn’t been dug, much less abandoned and turned into rubbish pits.
      - text: 'fragments in the floors of many dwellings will match refuse in the pits of dwellings built earlier.'
        correct: true
    rationale: |-
      If a few households kept rebuilding, then at any moment people lived in newer houses beside older, abandoned pits. A pot that broke would leave some pieces in the floor of the occupied house, and the rest would be dumped in an older pit. Matches should link later floors to earlier pits.
      To test a prediction about sequence, picture one moment and ask what existed then.

  - id: inf-021
    difficulty: easy
    topic: Old English riddles
    passage: |-
      The Exeter Book, a manuscript copied in England more than a thousand years ago, contains over ninety riddles but no answer key. Some of the riddles include a hint: scattered among the ordinary letters are runes, characters from an older alphabet, which spell out the solution when identified and put in the right order. In certain cases the rest of the riddle is so vague that it could describe almost anything, and the runes are the only way to narrow down the possibilities. To solve those particular riddles with confidence, then, a reader would need to ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'consult the answers listed elsewhere in the manuscript.'
        mistake: |-
          Modern puzzle books print their solutions, but the first sentence says that the Exeter Book has no answer key to consult.
      - text: 'be familiar with more than one set of written characters.'
        correct: true
      - text: 'solve the riddles that do not contain any runes first.'
        mistake: |-
          Practice might help, but the text never says that one riddle depends on another. The necessary hint is inside each of these riddles.
      - text: 'ignore the runes and concentrate on the riddles’ descriptions.'
        mistake: |-
          In these riddles the descriptions could fit “almost anything.” Ignoring the runes would mean throwing away the only clue that narrows things down.
    rationale: |-
      These riddles are written in ordinary letters, but the runes are “the only way” to narrow down the answer. Runes come from a different, older alphabet. A reader would have to know both kinds of characters to read the riddle and use its hint.
      A phrase such as “the only way” marks a requirement. Ask what someone would need in order to meet it.

  - id: inf-022
    difficulty: medium
    topic: kimberlite pipes
    passage: |-
      Kimberlite pipes form when magma from deep within Earth blasts upward through the crust. During an eruption, pieces of the rock layers then at or near the surface tumble into the vent, where they may be preserved long after erosion has stripped those layers from the surrounding land. One pipe lies in a region where the only bedrock today is granite more than two billion years old. Inside it, geologists found blocks of mudstone containing fossils of marine animals that lived about 90 million years ago. The geologists can reasonably conclude that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the pipe erupted after erosion had removed the mudstone from the region.'
        mistake: |-
          The mudstone is gone from the land today, but it had to be present during the eruption for blocks of it to tumble into the vent.
      - text: 'the pipe erupted within roughly the last 90 million years, when mudstone still covered the granite.'
        correct: true
      - text: 'the pipe erupted well over 90 million years ago and was later covered by a sea.'
        mistake: |-
          The fossils do indicate a sea, but the blocks fell in during the eruption. The mudstone had to exist first, so the pipe can’t be older.
      - text: 'the pipe’s magma carried the mudstone upward from a layer that lies beneath the granite.'
        mistake: |-
          Magma does rise, but the text describes surface rock falling in. Young seafloor mud would have settled on top of the ancient granite.
    rationale: |-
      Blocks fall into a pipe during its eruption, so the mudstone must already have been there, lying above the much older granite. Its fossils are about 90 million years old, which means that the eruption happened no earlier than that. Erosion removed the rest of the mudstone afterward.
      For questions about timing, put the events in order first: mud settles, pipe erupts, land erodes.

  - id: inf-023
    difficulty: hard
    topic: diatom silica shells
    passage: |-
      Diatoms, single-celled algae, build shells of silica, and many produce thicker shells when grazing crustaceans are present. This thickening is commonly interpreted as a defense triggered by the grazers’ chemical traces. Yet a diatom deposits silica for as long as each round of division lasts, so anything that slows division also thickens its shell. Working with one species, Luis Maldonado found that water that had held grazers both slowed division and thickened shells. He then used dim light to slow grazer-free cultures to the same rate, and their shells thickened too, though by only half as much. Assuming that light affects shells only through division rate, the results suggest that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the thickening attributed to a defensive response in this species can be explained as a by-product of slower division.'
        mistake: |-
          The passage seems headed here until its final result. Equally slow division produced only half the thickening, leaving the other half unexplained.
      - text: 'grazers’ chemical traces slow division in this species about twice as much as exposure to dim light does.'
        mistake: |-
          Maldonado slowed both sets of cultures “to the same rate.” The two-to-one difference was in how much the shells thickened.
      - text: 'crediting all of the thickening to a direct response to grazers would overstate a response that nonetheless appears to exist.'
        correct: true
      - text: 'the thickening caused by slower division offers this species less protection than the thickening triggered directly by grazers.'
        mistake: |-
          There do seem to be two sources of thickening, but each accounts for about half, and Maldonado never tested how well any shell protects against grazers.
    rationale: |-
      The dim-light cultures show what slow division does by itself: it yields half the thickening seen in grazer water. So part of the thickening is a side effect of dividing slowly. The remaining half needs another explanation, which points to a direct response to the grazers.
      When a control reproduces only part of an effect, the usual interpretation needs to be scaled back without being thrown out.

  - id: inf-024
    difficulty: medium
    topic: Sanborn fire maps
    passage: |-
      Beginning in the 1860s, the Sanborn company mapped US towns building by building so that insurers could assess fire risk. Suppose a historian notices that a wooden stable shown on one edition of a town’s map is missing from the next. The stable may have been torn down, or the mapmakers may have stopped recording minor outbuildings, or its block may have been copied carelessly without a new survey. If the later edition shows several sheds on that block that are smaller than the stable and were built after the earlier edition appeared, the historian would have reason to conclude that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the stable was probably no longer standing when the later edition was prepared.'
        correct: true
      - text: 'the mapmakers probably overlooked the sheds when preparing the earlier edition.'
        mistake: |-
          The sheds are missing from the earlier edition for a simpler reason: they were built after it appeared, so there was nothing to overlook.
      - text: 'the stable was probably considered too minor to include in the later edition.'
        mistake: |-
          This is one of the listed possibilities, but the later edition includes sheds even smaller than the stable. Minor outbuildings were still being recorded.
      - text: 'the mapmakers probably based their later drawing of the block on the earlier one alone.'
        mistake: |-
          A mere copy couldn’t show buildings that didn’t exist when the earlier map was made. The new sheds indicate that someone surveyed the block again.
    rationale: |-
      The text offers three explanations for the missing stable. The sheds are small, so the mapmakers were still recording minor outbuildings. The sheds are also new, so the block must have been surveyed again. That removes two explanations and leaves the first: the stable had been torn down.
      When a passage lists possibilities, see which one each new detail eliminates.

  - id: inf-025
    difficulty: easy
    topic: Ozu’s low camera
    passage: |-
      Japanese director Yasujiro Ozu is famous for placing his camera low, close to the floor. He worked in black and white for most of his career and did not begin shooting in color until the late 1950s, a few years before his death in 1963. Imagine that an archivist finds an unlabeled scrap of film and confirms that Ozu shot it. The scrap shows a family at dinner, filmed from a low position and in color. Since Ozu used low camera positions from the 1930s onward, the angle is of little help in dating the scrap, but the archivist can still conclude that it ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'was shot in the 1930s, when Ozu was developing his style.'
        mistake: |-
          The low angle was already in use in the 1930s, but Ozu wasn’t yet working in color, and this scrap is in color.
      - text: 'was shot during the last years of Ozu’s career.'
        correct: true
      - text: 'was shot before most of Ozu’s black-and-white films.'
        mistake: |-
          This flips the order of his career. The black-and-white films came first, and he turned to color only near the end.
      - text: 'was shot for the first film that Ozu made in color.'
        mistake: |-
          Color points to the right period but can’t single out one film. The scrap could come from any point after he made the switch.
    rationale: |-
      The scrap has two features that might date it. The text sets aside the low angle, which Ozu used for decades. That leaves color, which he began using only a few years before he died. The scrap must come from those final years.
      To date something, rely on the feature that existed for the shortest time, and don’t claim more precision than it gives you.
